import type { ReactElement } from "react";

import { Chip, ChipRow } from "~/components/ui/chip";
import { matchesSearch } from "~/lib/format/text";

const MAX_SUGGESTION_COUNT = 6;

interface SuggestionsProps {
  names: string[];
  text: string;
  onSelect: (name: string) => void;
}

/** Offers the names in use that match the typed `text`, so that spellings stay the same. */
export function Suggestions({ names, text, onSelect }: SuggestionsProps): ReactElement | null {
  const matches = names.filter((name) => matchesSearch(name, text));
  if (matches.length === 0 || names.includes(text)) return null;
  return (
    <ChipRow>
      {matches.slice(0, MAX_SUGGESTION_COUNT).map((name) => (
        <Chip key={name} label={name} onPress={() => onSelect(name)} />
      ))}
    </ChipRow>
  );
}
