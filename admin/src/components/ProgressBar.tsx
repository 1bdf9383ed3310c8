interface ProgressBarProps {
  label: string;
  /** Undefined while the remaining work is unknown. */
  valuePct: number | undefined;
}

export function ProgressBar({ label, valuePct }: ProgressBarProps) {
  return (
    <span className="bar progress-bar" role="progressbar" aria-label={label} aria-valuenow={valuePct}>
      <span style={valuePct === undefined ? undefined : { width: `${valuePct}%` }} />
    </span>
  );
}
