import {
  dayInIndia,
  formatRupees,
  listEstimateWarnings,
  REPEAT_REPAIR_DAYS,
  type ComplaintReview,
  type EstimateWarning,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslator, type Translator} from '../../../i18n';
import {
  AppText,
  Callout,
  Column,
  dotted,
  Icon,
  Row,
  Tappable,
  useRouter,
} from '../../../shared';
import {Colors} from '../../../theme';
import {formatHeadline} from '../../complaints';
import {CoverBadge} from '../../jobs';

function formatWarning(
  {t, dayText}: Translator,
  warning: EstimateWarning,
): string {
  switch (warning.kind) {
    case 'repeat_repair': {
      const {repair, repeatedParts} = warning;
      const summary = t('approvals.repeatRepair', {
        days: REPEAT_REPAIR_DAYS,
        number: repair.number,
        date: dayText(dayInIndia(repair.closedAt)),
      });
      const parts = repeatedParts.join('; ');
      return parts
        ? `${summary} ${t('approvals.repeatedParts', {parts})}`
        : summary;
    }
    case 'above_list_price':
      return t('approvals.aboveListPrice', {
        part: warning.part,
        rate: formatRupees(warning.rate),
        listPrice: formatRupees(warning.listPrice),
      });
    case 'incompatible_part':
      return t('approvals.incompatiblePart', {part: warning.part});
    case 'flag':
      return t(`flags.reason.${warning.reason}`);
  }
}

interface ReviewHeaderProps {
  review: ComplaintReview;
  showsWarnings: boolean;
}

/** The complaint's title, which opens it, with its cover and warnings. */
export function ReviewHeader({
  review,
  showsWarnings,
}: ReviewHeaderProps): ReactElement {
  const translator = useTranslator();
  const router = useRouter();
  const warnings = showsWarnings
    ? listEstimateWarnings(review, review.jobCard?.lines ?? [])
    : [];
  return (
    <Column gap="sm">
      <Row wrap spread>
        <Tappable
          role="link"
          onPress={() => router.openScreen('Complaint', {id: review.id})}
          style={styles.shrink}>
          <Row gap="xs">
            <AppText
              role="heading"
              aria-level={2}
              size="xl"
              bold
              style={styles.shrink}>
              {formatHeadline(translator.t, review)}
            </AppText>
            <Icon name="chevron-forward" color={Colors.textSoft} />
          </Row>
          <AppText size="sm" soft>
            {dotted(review.modelName, review.serial, review.stationName)}
          </AppText>
        </Tappable>
        <CoverBadge complaint={review} showsEndDate />
      </Row>
      {warnings.map((warning, index) => (
        <Callout
          key={index}
          tone="amber"
          icon="alert-circle-outline"
          message={formatWarning(translator, warning)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({shrink: {flexShrink: 1}});
