import { AppText } from '@/components/ui/AppText';

/** "6 of 95 Ethels", with the first figure large. */
export function CountHeadline({ count, totalCount, noun }: { count: number; totalCount: number; noun: string }) {
  return (
    <AppText variant="title" isTabular>
      {count}
      <AppText variant="cardTitle">{` of ${totalCount} ${noun}`}</AppText>
    </AppText>
  );
}
