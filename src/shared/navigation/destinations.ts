import type {Tone} from '../../theme';
import type {IconName} from '../components/ui/Icon';
import type {Router} from './useRouter';

/** How each place looks as a tile, a tab or a menu row. Its label is `nav.<name>`. */
export const DESTINATIONS = {
  Home: {icon: 'home', tone: 'gray'},
  Scan: {icon: 'scan', tone: 'red'},
  Profile: {icon: 'person-circle', tone: 'gray'},
  MyProducts: {icon: 'water', tone: 'blue'},
  NewSale: {icon: 'cart', tone: 'green'},
  NewWarranty: {icon: 'shield-checkmark', tone: 'blue'},
  Sales: {icon: 'cart', tone: 'green'},
  Warranties: {icon: 'shield-checkmark', tone: 'blue'},
  Stock: {icon: 'cube', tone: 'amber'},
  AmcContracts: {icon: 'calendar', tone: 'violet'},
  Complaints: {icon: 'construct', tone: 'red'},
  Rewards: {icon: 'ribbon', tone: 'amber'},
  Catalog: {icon: 'book', tone: 'blue'},
  News: {icon: 'newspaper', tone: 'green'},
  WorkQueue: {icon: 'construct', tone: 'red'},
  SpareOrders: {icon: 'cog', tone: 'amber'},
  Invoices: {icon: 'receipt', tone: 'green'},
  Statements: {icon: 'document-text', tone: 'blue'},
  Approvals: {icon: 'checkmark-circle', tone: 'green'},
  Serials: {icon: 'barcode', tone: 'amber'},
  Payouts: {icon: 'wallet', tone: 'violet'},
  Reports: {icon: 'bar-chart', tone: 'blue'},
  Admin: {icon: 'shield-half', tone: 'gray'},
  Users: {icon: 'people', tone: 'blue'},
  Branches: {icon: 'business', tone: 'violet'},
  Settings: {icon: 'settings', tone: 'gray'},
  Imports: {icon: 'cloud-upload', tone: 'amber'},
  Labels: {icon: 'qr-code', tone: 'gray'},
  RewardRules: {icon: 'options', tone: 'amber'},
  Schemes: {icon: 'gift', tone: 'violet'},
  PartnerPoints: {icon: 'ribbon', tone: 'amber'},
  AmcPlans: {icon: 'pricetags', tone: 'violet'},
  NewsDesk: {icon: 'megaphone', tone: 'green'},
  ChangeLog: {icon: 'time', tone: 'gray'},
  Inbox: {icon: 'notifications', tone: 'amber'},
  Sync: {icon: 'sync', tone: 'amber'},
  Help: {icon: 'help-buoy', tone: 'green'},
  ChangePassword: {icon: 'key', tone: 'blue'},
} as const satisfies Record<string, {icon: IconName; tone: Tone}>;

export type Destination = keyof typeof DESTINATIONS;

export function outlineIcon(destination: Destination): IconName {
  return `${DESTINATIONS[destination].icon}-outline`;
}

export function openDestination(
  router: Router,
  destination: Destination,
): void {
  if (destination === 'NewSale' || destination === 'NewWarranty') {
    router.openScreen('ScanFor', {
      purpose: destination === 'NewSale' ? 'sale' : 'warranty',
    });
  } else {
    router.openScreen(destination);
  }
}
