import logoUrl from '../../assets/logo.svg';

export function Brand() {
  return (
    <p className="brand">
      <img src={logoUrl} alt="" width={36} height={36} />
      Fillway
    </p>
  );
}
