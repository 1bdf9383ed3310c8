export function Avatar({ name }: { name: string }) {
  const initials = name.split(/\s+/, 2).map(([initial]) => initial);
  return (
    <span className="avatar tone-green" aria-hidden>
      {initials.join('')}
    </span>
  );
}
