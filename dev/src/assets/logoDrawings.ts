const BODY_PATH = 'M318 366H706L674 762Q669 812 619 812H405Q355 812 350 762Z';

/** A bin, filled to a wavy level, with a navigation arrow cut out of the fill. Centred in a 1024-unit square. */
function drawMark(scale: number): string {
  return `
    <clipPath id="body"><path d="${BODY_PATH}"/></clipPath>
    <mask id="fill">
      <rect width="1024" height="1024" fill="#666"/>
      <path d="M300 478Q406 424 512 466T724 454V830H300Z" fill="#fff"/>
      <path d="M512 556L584 724L512 688L440 724Z" stroke="#000" stroke-width="22" stroke-linejoin="round"/>
    </mask>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)" fill="#fff">
      <path d="M446 290V252Q446 226 472 226H552Q578 226 578 252V290" fill="none" stroke="#fff" stroke-width="34"/>
      <rect x="276" y="278" width="472" height="60" rx="30"/>
      <g clip-path="url(#body)"><rect width="1024" height="1024" mask="url(#fill)"/></g>
    </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `
    <linearGradient id="green" x2="0" y2="1"><stop stop-color="#1FAF54"/><stop offset="1" stop-color="#15803D"/></linearGradient>
    <rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#green)"/>`;
}

function wrapInSvg(sidePx: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sidePx}" height="${sidePx}" viewBox="0 0 1024 1024">${content}</svg>`;
}

/** SVG documents by image name. */
export const LOGO_DRAWINGS = {
  icon: wrapInSvg(1024, drawBackground(0) + drawMark(1.08)),
  // Android masks an adaptive icon to a circle of 61 % of its side.
  adaptiveIcon: wrapInSvg(1024, drawMark(0.72)),
  notificationIcon: wrapInSvg(96, drawMark(1.5)),
  splashIcon: wrapInSvg(512, drawBackground(230) + drawMark(1.08)),
};
