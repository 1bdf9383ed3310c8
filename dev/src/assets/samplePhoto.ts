/** A wheeled container with a cracked side and a loose lid, which the preview's camera "photographs". */
export const SAMPLE_PHOTO_DRAWING = `
<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" viewBox="0 0 600 800">
  <pattern id="bricks" width="120" height="80" patternUnits="userSpaceOnUse">
    <rect width="120" height="80" fill="#B9795C"/>
    <path d="M0 2H120M0 42H120M30 2V42M90 42V82" stroke="#D5B8A3" stroke-width="4"/>
  </pattern>
  <linearGradient id="plastic"><stop stop-color="#35795A"/><stop offset="1" stop-color="#1F523B"/></linearGradient>
  <rect width="600" height="560" fill="url(#bricks)"/>
  <rect y="540" width="600" height="260" fill="#A9AFB5"/>
  <path d="M0 620H600M0 730H600M120 540L40 800M300 540V800M480 540L560 800" stroke="#939AA1" stroke-width="3"/>
  <ellipse cx="310" cy="678" rx="200" ry="24" opacity="0.25"/>
  <circle cx="185" cy="648" r="30" fill="#20262B"/><circle cx="415" cy="648" r="30" fill="#20262B"/>
  <path d="M110 310H490L462 612Q460 634 438 634H162Q140 634 138 612Z" fill="url(#plastic)"/>
  <path d="M196 350L204 600M404 350L396 600" stroke="#18422F" stroke-width="10" stroke-linecap="round"/>
  <circle cx="370" cy="290" r="50" fill="#2B3036"/><circle cx="438" cy="286" r="42" fill="#E7EAEE"/>
  <rect x="96" y="296" width="408" height="30" rx="10" fill="#18422F"/>
  <path d="M98 296Q110 250 170 250H440Q496 250 504 296Z" fill="#3E8A67" transform="rotate(-10 98 296)"/>
  <rect x="250" y="366" width="100" height="56" rx="6" fill="#F1F5F9"/>
  <path d="M266 386H334M266 404H312" stroke="#64748B" stroke-width="7" stroke-linecap="round"/>
  <path d="M330 450L304 494L326 516L288 574L298 634H326L316 580L354 512L328 490Z" fill="#0C1712"/>
</svg>`;
