import {MAX_RATING, type Complaint} from '@pumpsetu/domain';
import {range} from 'lodash-es';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslator} from '../../../i18n';
import {complaintsApi} from '../../../services/api/endpoints/complaints.api';
import {useProfile} from '../../../services/session';
import {
  AppText,
  Fact,
  Icon,
  Panel,
  Row,
  showToast,
  Tappable,
  useAction,
} from '../../../shared';
import {Colors, Size} from '../../../theme';

interface RatingPanelProps {
  complaint: Complaint;
}

/** A customer rates a closed repair here; other roles see the rating. */
export function RatingPanel({
  complaint: {id, rating},
}: RatingPanelProps): ReactElement | null {
  const {t} = useTranslator();
  const isCustomer = useProfile().role === 'customer';
  const submission = useAction(async (value: number) => {
    await complaintsApi.rate({params: {id}, body: {rating: value}});
    showToast(t('complaints.rated'));
  });
  const formatRating = (value: number): string =>
    t('complaints.stars', {rating: value, max: MAX_RATING});

  if (!isCustomer) {
    return rating ? (
      <Panel>
        <Fact label={t('complaints.rating')} value={formatRating(rating)} />
      </Panel>
    ) : null;
  }
  return (
    <Panel style={styles.panel}>
      <AppText bold>{t('complaints.ratePrompt')}</AppText>
      <Row gap="xs" role="radiogroup" aria-label={t('complaints.ratePrompt')}>
        {range(1, MAX_RATING + 1).map(value => (
          <Tappable
            key={value}
            role="radio"
            aria-label={formatRating(value)}
            aria-checked={value === rating}
            disabled={submission.busy}
            onPress={() => submission.run(value)}
            style={styles.star}>
            <Icon
              name={value <= (rating ?? 0) ? 'star' : 'star-outline'}
              size={32}
              color={Colors.primary}
            />
          </Tappable>
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {alignItems: 'center'},
  star: {
    width: Size.touch,
    height: Size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
