import type { CaseFilter } from '@visa-timeline/core/api/case-list';
import { formatQueryString } from '@visa-timeline/core/api/query-string';
import { useAtom } from 'jotai';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { type CommunityFilter, communityFilterAtom } from '../../state/community-filter';
import { type MyCase, useMyCase } from '../../state/my-case';
import { Chip, ChipRow } from '../../ui/chip';
import { ScreenFrame } from '../../ui/screen';
import { CaseList, CaseListToolbar } from './case-list';
import { describeFilter } from './describe-filter';
import { FilterSheet } from './filter-sheet';
import { ShareLinkButton } from './share-link-button';
import { showToast } from '../../ui/toast';

const CHIP_FIELDS = ['stream', 'occupation', 'state', 'year'] as const;

function buildSimilarFilter(myCase: MyCase | null | undefined): CaseFilter | null {
  if (!myCase?.visaLodgedAt) return null;
  return {
    stream: myCase.stream,
    occupation: myCase.occupationCode ?? undefined,
    similarTo: myCase.visaLodgedAt,
    excludeId: myCase.id,
  };
}

export function CommunityScreen(): ReactNode {
  const [communityFilter, setCommunityFilter] = useAtom(communityFilterAtom);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const similarFilter = buildSimilarFilter(useMyCase());
  const { isSimilarToMine, ...chosenFilter } = communityFilter;
  const isSimilar = isSimilarToMine === true && similarFilter !== null;

  function toggleSimilar(): void {
    if (similarFilter) setCommunityFilter({ isSimilarToMine: !isSimilar });
    else showToast('info', 'Add your case and its visa lodgement date to find similar timelines.');
  }

  function applyFilter(filter: CommunityFilter): void {
    setCommunityFilter(filter);
    setIsSheetOpen(false);
  }

  return (
    <ScreenFrame
      kind="tab"
      title="Community"
      // A link to the similar cases would disclose the user's own lodgement date.
      actions={
        !isSimilar && <ShareLinkButton path={`/timelines${formatQueryString(chosenFilter)}`} />
      }
    >
      <CaseListToolbar>
        <ChipRow>
          <Chip icon={SlidersHorizontal} label="Filters" onPress={() => setIsSheetOpen(true)} />
          <Chip
            role="checkbox"
            label="Similar to mine"
            isSelected={isSimilar}
            onPress={toggleSimilar}
          />
          {CHIP_FIELDS.flatMap((field) =>
            describeFilter({ [field]: chosenFilter[field] }).map((label) => (
              <Chip
                key={field}
                isSelected
                label={label}
                aria-label={`Remove filter ${label}`}
                trailingIcon={X}
                onPress={() => setCommunityFilter({ ...chosenFilter, [field]: undefined })}
              />
            )),
          )}
        </ChipRow>
      </CaseListToolbar>
      <CaseList
        filter={isSimilar ? similarFilter : chosenFilter}
        onClearFilter={() => setCommunityFilter({})}
      />
      {isSheetOpen && (
        <FilterSheet
          filter={communityFilter}
          canMatchMine={similarFilter !== null}
          onApply={applyFilter}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}
