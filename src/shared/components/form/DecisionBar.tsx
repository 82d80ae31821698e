import {isTransientError} from '@pumpsetu/domain';
import {
  createContext,
  useContext,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  Platform,
  StyleSheet,
  type TextInput,
  type ViewStyle,
} from 'react-native';
import {useWording} from '../../../i18n';
import {Colors, Spacing} from '../../../theme';
import {useAction} from '../../hooks/useAction';
import {useInputDelay} from '../../hooks/useInputDelay';
import {useIsWide} from '../../hooks/useIsWide';
import {useShortcuts} from '../../hooks/useShortcuts';
import {Column, Row} from '../layout/Flex';
import {Button} from '../ui/Button';
import {ErrorCallout} from '../ui/Callout';
import {InputBox} from '../ui/InputBox';
import {Labelled} from './Labelled';

/** True inside the Approvals screen, where a decision opens the next record and the keys A and R apply. */
export const ApprovalQueueContext = createContext(false);

const MAX_REMARK_LENGTH = 500;

/** Receives the trimmed remark. A thrown error is shown to the user. */
type DecisionHandler = (remark: string) => Promise<unknown>;

interface DecisionBarProps {
  onApprove: DecisionHandler;
  /** Called only with a non-empty remark. Omit it to hide the Reject button. */
  onReject?: DecisionHandler;
  approveLabel?: string;
  rejectLabel?: string;
  /** Null hides the remark field. */
  remarkLabel?: string | null;
}

/** The footer of a review pane. Set the record's id as `key` on it or on its pane. */
export function DecisionBar({
  onApprove,
  onReject,
  approveLabel,
  rejectLabel,
  remarkLabel,
}: DecisionBarProps): ReactElement {
  const {t} = useWording();
  const isWide = useIsWide();
  const isInQueue = useContext(ApprovalQueueContext);
  const isInputEnabled = useInputDelay();
  const inputRef = useRef<TextInput>(null);
  const [remark, setRemark] = useState('');
  const [isRejecting, setIsRejecting] = useState(false);
  const [transientError, setTransientError] = useState<unknown>();

  const decision = useAction(async (isRejection: boolean) => {
    setIsRejecting(isRejection);
    setTransientError(undefined);
    if (isRejection && !remark.trim()) {
      inputRef.current?.focus();
      return;
    }
    const handler = isRejection ? onReject : onApprove;
    try {
      await handler?.(remark.trim());
    } catch (error) {
      // A permanent error may unmount this pane, so useAction shows it as a toast.
      if (!isTransientError(error)) {
        throw error;
      }
      setTransientError(error);
    }
  });
  const handleApprove = (): Promise<void> => decision.run(false);
  const handleReject = onReject && ((): Promise<void> => decision.run(true));
  useShortcuts(
    isInQueue && isInputEnabled
      ? {KeyA: handleApprove, KeyR: handleReject}
      : {},
  );

  const label = remarkLabel ?? t('common.remark');
  const isRemarkMissing = isRejecting && !remark.trim();
  const isDisabled = !isInputEnabled || decision.busy;
  const isBesideList = isInQueue && isWide;
  return (
    <Column gap="md" style={isBesideList && styles.sticky}>
      <ErrorCallout
        error={transientError}
        onRetry={isRejecting ? handleReject : handleApprove}
      />
      <Column gap="md" style={isBesideList && styles.singleRow}>
        {remarkLabel !== null && (
          <Column grow={isBesideList}>
            <Labelled
              label={label}
              error={
                isRemarkMissing ? t('approvals.remarkRequired') : undefined
              }>
              <InputBox
                ref={inputRef}
                aria-label={label}
                value={remark}
                onChangeText={setRemark}
                onSubmitEditing={isRejecting ? handleReject : undefined}
                maxLength={MAX_REMARK_LENGTH}
                placeholder={handleReject && t('approvals.neededToReject')}
                invalid={isRemarkMissing}
              />
            </Labelled>
          </Column>
        )}
        <Row gap="md" style={styles.buttons}>
          {handleReject && (
            <Button
              kind="outline"
              grow={!isWide}
              label={rejectLabel ?? t('common.reject')}
              busy={decision.busy && isRejecting}
              disabled={isDisabled}
              onPress={handleReject}
            />
          )}
          <Button
            grow={!isWide}
            label={
              approveLabel ??
              t(isBesideList ? 'approvals.approveAndNext' : 'common.approve')
            }
            busy={decision.busy && !isRejecting}
            disabled={isDisabled}
            onPress={handleApprove}
          />
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: {justifyContent: 'flex-end', alignItems: 'stretch'},
  singleRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
  sticky: {
    ...Platform.select({web: {position: 'sticky'} as unknown as ViewStyle}),
    bottom: 0,
    paddingTop: Spacing.sm,
    paddingBottom: Spacing.md,
    borderTopWidth: 1,
    borderColor: Colors.line,
    backgroundColor: Colors.surface,
  },
});
