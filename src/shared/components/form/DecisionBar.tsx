import {isTransientError} from '@pumpsetu/domain';
import {
  createContext,
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  StyleSheet,
  type TextInput,
  type TextInputKeyPressEvent,
} from 'react-native';
import {useTranslator} from '../../../i18n';
import {Colors} from '../../../theme';
import {useAction} from '../../hooks/useAction';
import {useInputDelay} from '../../hooks/useInputDelay';
import {useIsWide} from '../../hooks/useIsWide';
import {useShortcuts} from '../../hooks/useShortcuts';
import {Column, Row} from '../layout/Flex';
import {AppText} from '../ui/AppText';
import {Button} from '../ui/Button';
import {ErrorCallout} from '../ui/Callout';
import {IconButton} from '../ui/IconButton';
import {InputBox} from '../ui/InputBox';
import {FieldMessage} from './Labelled';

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
  /** A control or summary that precedes the remark field. */
  children?: ReactNode;
}

/** The footer of a review pane. Set the record's id as `key` on it or on its pane. */
export function DecisionBar({
  onApprove,
  onReject,
  approveLabel,
  rejectLabel,
  remarkLabel,
  children,
}: DecisionBarProps): ReactElement {
  const {t} = useTranslator();
  const isWide = useIsWide();
  const isInQueue = useContext(ApprovalQueueContext);
  const isPointerEnabled = useInputDelay();
  const inputRef = useRef<TextInput>(null);
  const [remark, setRemark] = useState('');
  const [isRemarkExpanded, setIsRemarkExpanded] = useState(false);
  const [isRejecting, setIsRejecting] = useState(false);
  const [transientError, setTransientError] = useState<unknown>();

  const decision = useAction(async (isRejection: boolean) => {
    setIsRejecting(isRejection);
    setTransientError(undefined);
    if (isRejection && !remark.trim()) {
      setIsRemarkExpanded(true);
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
  // Keys skip the input delay: `useShortcuts` already ignores key repeat.
  useShortcuts(isInQueue ? {KeyA: handleApprove, KeyR: handleReject} : {});

  function blurOnEscape({nativeEvent}: TextInputKeyPressEvent): void {
    if (nativeEvent.key === 'Escape') {
      setIsRejecting(false);
      setTransientError(undefined);
      inputRef.current?.blur();
    }
  }

  const label = remarkLabel ?? t('common.remark');
  const hasRemark = remarkLabel !== null;
  // On a phone the field starts collapsed, to leave the height to the record.
  const isRemarkVisible = hasRemark && (isWide || isRemarkExpanded);
  const isRemarkMissing = isRejecting && !remark.trim();
  const isDisabled = !isPointerEnabled || decision.busy;
  return (
    <Column gap="sm">
      <ErrorCallout
        error={transientError}
        onRetry={isRejecting ? handleReject : handleApprove}
      />
      <Column gap={isWide ? 'md' : 'sm'} style={isWide && styles.row}>
        {children}
        {isRemarkVisible && (
          <Column gap="xs" style={isWide && styles.remarkInRow}>
            {/* The error replaces the label, so the field stays aligned with the buttons. */}
            {isRemarkMissing ? (
              <FieldMessage error={t('approvals.remarkRequired')} />
            ) : (
              <AppText size="sm">{label}</AppText>
            )}
            <InputBox
              ref={inputRef}
              aria-label={label}
              autoFocus={isRemarkExpanded}
              value={remark}
              onChangeText={setRemark}
              onKeyPress={blurOnEscape}
              onSubmitEditing={isRejecting ? handleReject : undefined}
              maxLength={MAX_REMARK_LENGTH}
              placeholder={handleReject && t('approvals.neededToReject')}
              invalid={isRemarkMissing}
            />
          </Column>
        )}
        <Row wrap gap="md" style={styles.buttons}>
          {hasRemark && !isRemarkVisible && (
            <IconButton
              icon="chatbubble-outline"
              color={Colors.primary}
              label={t('approvals.addRemark')}
              onPress={() => setIsRemarkExpanded(true)}
            />
          )}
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
              t(isInQueue ? 'approvals.approveAndNext' : 'common.approve')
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
  remarkInRow: {flexGrow: 1, flexBasis: 200},
  buttons: {justifyContent: 'flex-end', alignItems: 'stretch'},
});
