import MoonStar from 'lucide-react-native/icons/moon-star';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { formatCount } from '@/lib/format-values';
import { describeNearestMatch, formatCriteria } from '@/lib/statistics/tonight-criteria';
import type { TonightCriteria, TonightResult } from '@/schemas/tonight';

interface TonightOutcomeProps {
  result: TonightResult;
  onChangeCriteria: (criteria: TonightCriteria) => void;
}

/** The heading above the games that fit, or the explanation of why none does. */
export const TonightOutcome = memo(function TonightOutcome({
  result,
  onChangeCriteria,
}: TonightOutcomeProps): ReactElement {
  const navigation = useAppNavigation();
  const { criteria, games, nearestMatch } = result;
  const matchText =
    games.length > 0 ? formatCount(games.length, 'game fits', 'games fit') : 'No owned game fits';
  const sentence = `${matchText} ${formatCriteria(criteria)}.`;
  useAnnouncement(sentence);

  if (games.length > 0) return <SectionHeader title={matchText} detail="Longest first" />;
  if (!nearestMatch) {
    return (
      <EmptyState
        icon={MoonStar}
        title={sentence}
        message="Tonight looks through the games that you have marked as owned."
      >
        <Button label="Add a game" icon={Plus} onPress={() => navigation.navigate('GameEdit')} />
      </EmptyState>
    );
  }
  const { message, actionLabel } = describeNearestMatch(criteria, nearestMatch);
  return (
    <EmptyState icon={MoonStar} title={sentence} message={message}>
      <Button label={actionLabel} onPress={() => onChangeCriteria(nearestMatch.criteria)} />
    </EmptyState>
  );
});
