import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Dimensions, ScrollView, StyleSheet, View} from 'react-native';
import {Colors, Radius, Size, Spacing} from '../../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {OptionSheet} from './OptionSheet';
import type {ChoiceProps} from './Segments';
import {Tappable} from './Tappable';

/** Keeps the end of the previous chip in view, as a hint that the strip scrolls. */
const SCROLL_MARGIN = 64;

/** Scrolls the enclosing ChipStrip until `chip` is in view. */
const ScrollToChipContext = createContext<((chip: View) => void) | null>(null);

interface ChipProps {
  label: string;
  chosen: boolean;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
}

export function Chip({
  label,
  chosen,
  onPress,
  role = 'button',
  icon,
}: ChipProps): ReactElement {
  const color = chosen ? Colors.onPrimary : Colors.text;
  const scrollToChip = useContext(ScrollToChipContext);
  const chipRef = useRef<View>(null);
  const isSelectedOption = chosen && role === 'radio';
  useEffect(() => {
    if (isSelectedOption && chipRef.current) {
      scrollToChip?.(chipRef.current);
    }
  }, [isSelectedOption, scrollToChip]);

  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      onPress={onPress}
      style={styles.target}>
      <View ref={chipRef} style={[styles.chip, chosen && styles.chosen]}>
        <AppText size="sm" bold={chosen} color={color} style={styles.label}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={14} color={color} />}
      </View>
    </Tappable>
  );
}

interface ChipStripProps {
  children: ReactNode;
}

/** One line of filters, which scrolls sideways when it must. */
export function ChipStrip({children}: ChipStripProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollToChip = useCallback((chip: View) => {
    if (contentRef.current) {
      chip.measureLayout(contentRef.current, (x, _y, width) => {
        const fitsUnscrolled =
          x + width + SCROLL_MARGIN < Dimensions.get('window').width;
        scrollRef.current?.scrollTo({
          x: fitsUnscrolled ? 0 : x - SCROLL_MARGIN,
        });
      });
    }
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}>
      <View ref={contentRef} collapsable={false} style={styles.group}>
        <ScrollToChipContext value={scrollToChip}>
          {children}
        </ScrollToChipContext>
      </View>
    </ScrollView>
  );
}

/** A filter with one chip for each choice. Outside a ChipStrip, the chips wrap. */
export function ChipChoice<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, styles.wrap]}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** A filter with many choices behind one chip. `undefined` means no filter. */
export function ChipMenu<Value>(choice: ChoiceProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(
    ({value}) => value !== undefined && value === choice.value,
  );
  return (
    <>
      <Chip
        label={chosen?.label ?? choice.label}
        chosen={Boolean(chosen)}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && <OptionSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: Size.touch,
    minWidth: Size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: Radius.round,
  },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xs,
    paddingHorizontal: Spacing.md,
    backgroundColor: Colors.surface,
    borderWidth: 1,
    borderColor: Colors.outline,
    borderRadius: Radius.round,
  },
  label: {flexShrink: 1},
  chosen: {backgroundColor: Colors.primary, borderColor: Colors.primary},
  strip: {flexGrow: 0, flexShrink: 0},
  group: {flexDirection: 'row', columnGap: Spacing.sm},
  wrap: {flexWrap: 'wrap'},
});
