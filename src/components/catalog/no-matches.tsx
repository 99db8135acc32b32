import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { formatQuotedSearch } from '@/lib/format-catalog';

interface NoMatchesProps {
  title: string;
  search: string;
  onAdd: () => void;
}

export function NoMatches({ title, search, onAdd }: NoMatchesProps): ReactElement {
  return (
    <EmptyState icon={SearchX} title={title} message="Check the spelling, or add it as a new name.">
      <Button label={`Add ${formatQuotedSearch(search)}`} icon={Plus} onPress={onAdd} />
    </EmptyState>
  );
}
