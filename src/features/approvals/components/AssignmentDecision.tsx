import type {StationOption} from '@pumpsetu/domain';
import {unionBy} from 'lodash-es';
import {useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {
  Callout,
  DecisionBar,
  LookupSheet,
  NotLoaded,
  OptionCard,
  ReviewPane,
  SectionTitle,
  useRouter,
} from '../../../shared';
import {CustomerCard, useAssignment, useStationLookup} from '../../complaints';
import {NoteWithPhotos} from '../../jobs';
import type {DecisionProps} from '../approvals.types';
import {useSuggestedStations} from '../hooks/useSuggestedStations';

export function AssignmentDecision({
  review,
  header,
  onDecided,
}: DecisionProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const {id, number} = review;
  const lookup = useStationLookup(id);
  const assignStation = useAssignment({id, number, ssId: null});
  const suggestions = useSuggestedStations(id);
  const [pickedStation, setPickedStation] = useState<StationOption>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const stations = unionBy(
    suggestions.data?.items,
    pickedStation ? [pickedStation] : [],
    'id',
  );
  const selected = pickedStation ?? stations[0];

  return (
    <ReviewPane
      footer={
        selected && (
          <DecisionBar
            remarkLabel={null}
            approveLabel={t('approvals.assignTo', {station: selected.name})}
            onApprove={() => assignStation(selected).then(onDecided)}
          />
        )
      }>
      {header}
      <NoteWithPhotos
        label={t('complaints.complaint')}
        text={review.description}
        photoUrls={review.photoUrls}
      />
      <CustomerCard complaint={review} />
      <SectionTitle
        title={t('complaints.station')}
        action={{
          icon: 'search-outline',
          label: t('approvals.allStations'),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {!suggestions.data && <NotLoaded source={suggestions} />}
      {suggestions.data && !selected && (
        <Callout
          tone="amber"
          message={t('approvals.noStations')}
          action={{
            label: t('nav.Users'),
            onPress: () => router.openScreen('Users'),
          }}
        />
      )}
      {stations.map(station => (
        <OptionCard
          key={station.id}
          option={lookup.toOption(station)}
          chosen={station.id === selected?.id}
          onPress={() => setPickedStation(station)}
        />
      ))}
      {isSheetOpen && (
        <LookupSheet
          title={t('approvals.allStations')}
          lookup={lookup}
          chosen={selected?.id}
          onPick={setPickedStation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ReviewPane>
  );
}
