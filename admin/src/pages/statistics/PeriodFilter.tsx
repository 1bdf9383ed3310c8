import { useState } from 'react';
import { SegmentedFilter } from '../../components/Filters';
import { useOrganization } from '../../hooks/useOrganization';
import { getRecentPeriod, type Period } from './usePeriod';

/** A date input reports the years 0002, 0020 and 0202 while 2026 is being typed. */
const MIN_DATE = '2000-01-01';
const DAY_COUNT_OPTIONS = ['7', '30', '90'].map((value) => ({ value, label: `${value} days` }));

function isValidPeriod({ from, to }: Period): boolean {
  return from >= MIN_DATE && from <= to;
}

/** Calls `onChange` only with a valid period. */
export function PeriodFilter({ period, onChange }: { period: Period; onChange: (period: Period) => void }) {
  const { timeZone } = useOrganization();
  const [draft, setDraft] = useState(period);
  const matchingOption = DAY_COUNT_OPTIONS.find(({ value }) => {
    const { from, to } = getRecentPeriod(Number(value), timeZone);
    return from === draft.from && to === draft.to;
  });

  function updateDraft(nextDraft: Period) {
    setDraft(nextDraft);
    if (isValidPeriod(nextDraft)) onChange(nextDraft);
  }

  return (
    <>
      <SegmentedFilter
        label="Period"
        options={DAY_COUNT_OPTIONS}
        value={matchingOption?.value}
        onChange={(dayCount) => updateDraft(getRecentPeriod(Number(dayCount), timeZone))}
      />
      <div className="input-frame period-dates">
        <input
          type="date"
          aria-label="First day"
          value={draft.from}
          onChange={({ target }) => updateDraft({ ...draft, from: target.value })}
        />
        <span className="muted">to</span>
        <input
          type="date"
          aria-label="Last day"
          value={draft.to}
          onChange={({ target }) => updateDraft({ ...draft, to: target.value })}
        />
      </div>
      {!isValidPeriod(draft) && (
        <p className="field-error period-error" role="alert">
          Enter a first day that is not after the last. The figures still cover {period.from} to {period.to}.
        </p>
      )}
    </>
  );
}
