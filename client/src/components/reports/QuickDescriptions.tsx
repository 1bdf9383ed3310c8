import { LIMITS, type ReportType } from '@fillway/core';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../Chip';

const PHRASE_KEYS = {
  damaged: ['lid', 'wheel', 'body', 'fire', 'graffiti', 'sensor'],
  relocated: ['roadworks', 'street', 'blocking'],
} as const;

function togglePhrase(description: string, phrase: string): string {
  const startIndex = description.indexOf(phrase);
  if (startIndex === -1) return `${description.trim()} ${phrase}.`.trim().slice(0, LIMITS.descriptionLength);
  const followingText = description.slice(startIndex + phrase.length).replace(/^\.?\s*/, '');
  return (description.slice(0, startIndex) + followingText).trim();
}

interface QuickDescriptionsProps {
  type: ReportType;
  description: string;
  onChange: (description: string) => void;
}

/** Common sentences that one tap adds to the description, and a second tap removes. */
export function QuickDescriptions({ type, description, onChange }: QuickDescriptionsProps) {
  const { t } = useTranslation();
  const phrases = PHRASE_KEYS[type].map((key) => t(`reportForm.phrase.${key}`));
  return (
    <ChipGroup>
      {phrases.map((phrase) => (
        <Chip
          key={phrase}
          role="checkbox"
          icon="plus"
          label={phrase}
          isSelected={description.includes(phrase)}
          onPress={() => onChange(togglePhrase(description, phrase))}
        />
      ))}
    </ChipGroup>
  );
}
