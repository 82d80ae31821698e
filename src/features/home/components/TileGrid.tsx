import type {Profile, Role} from '@pumpsetu/domain';
import {clamp} from 'lodash-es';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {
  AppText,
  DESTINATIONS,
  openDestination,
  outlineIcon,
  Tappable,
  TintedIcon,
  useRouter,
  useIsWide,
  type Destination,
} from '../../../shared';
import {Colors, Radius, Shadow, Spacing} from '../../../theme';

const TILES: Record<Role, Destination[]> = {
  customer: ['MyProducts', 'NewWarranty', 'Complaints', 'Catalog', 'News'],
  dealer: [
    'NewSale',
    'NewWarranty',
    'Stock',
    'AmcContracts',
    'Complaints',
    'Rewards',
    'Catalog',
    'News',
  ],
  mechanic: ['NewSale', 'Stock', 'Rewards', 'Catalog', 'News'],
  ss: [
    'WorkQueue',
    'SpareOrders',
    'Invoices',
    'AmcContracts',
    'Catalog',
    'News',
  ],
  ho: [
    'Approvals',
    'Complaints',
    'Serials',
    'Payouts',
    'Reports',
    'Catalog',
    'News',
    'Admin',
  ],
};

const NARROWEST_TILE = 84;

function listTiles({role, dealerId}: Profile): Destination[] {
  const hasStock = role !== 'mechanic' || dealerId !== null;
  return TILES[role].filter(tile => tile !== 'Stock' || hasStock);
}

export function TileGrid(): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const wide = useIsWide();
  const {width, fontScale} = useWindowDimensions();
  const maxColumnCount = clamp(
    Math.floor((width - Spacing.xxl) / (NARROWEST_TILE * fontScale)),
    2,
    wide ? 8 : 4,
  );
  const tiles = listTiles(useProfile());
  // Balanced rows: five tiles become 3 + 2, not 4 + 1.
  const rowCount = Math.ceil(tiles.length / maxColumnCount);
  const columnCount = Math.ceil(tiles.length / rowCount);

  return (
    <View testID="tiles" style={styles.grid}>
      {tiles.map(tile => (
        <View
          key={tile}
          style={[styles.slot, {width: `${100 / columnCount}%`}]}>
          <Tappable
            onPress={() => openDestination(router, tile)}
            style={styles.tile}>
            <TintedIcon
              name={outlineIcon(tile)}
              tone={DESTINATIONS[tile].tone}
              size={44}
            />
            <AppText size={wide ? 'md' : 'xs'} bold align="center">
              {t(`nav.${tile}`)}
            </AppText>
          </Tappable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -Spacing.xs},
  slot: {padding: Spacing.xs},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: Spacing.xs,
    paddingVertical: Spacing.md,
    paddingHorizontal: 2,
    backgroundColor: Colors.surface,
    borderRadius: Radius.card,
    ...Shadow.medium,
  },
});
