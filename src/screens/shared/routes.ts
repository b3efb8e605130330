import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  List: undefined;
  Capture: undefined;
  /** Without `receiptId`, the form adds a receipt that has no photo. */
  Review: { receiptId?: string };
  Export: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
