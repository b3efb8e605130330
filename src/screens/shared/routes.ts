import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReceiptFilter } from '../../model/receipt-filter';

export type RouteParams = {
  /** `filter` replaces the list's current filter. */
  List: { filter: ReceiptFilter } | undefined;
  Capture: undefined;
  Batch: undefined;
  /** Reads the pending file of the draft `receiptId`. */
  Import: { receiptId: string; fileName: string };
  Adjust: { receiptId: string; imageId: string };
  /** Without `receiptId`, the form adds a receipt that has no photo. */
  Review: { receiptId?: string };
  ReviewQueue: undefined;
  Detail: { receiptId: string };
  Export: undefined;
  Summary: undefined;
  Categories: undefined;
  Settings: undefined;
  Restore: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
export type AppNavigation = NativeStackNavigationProp<RouteParams>;
