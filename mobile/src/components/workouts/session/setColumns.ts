import { StyleSheet } from 'react-native';

import { sizes } from '../../../constants/tokens';

/** The column widths that the set table's heading and rows share. */
export const setColumns = StyleSheet.create({
  // The label is the number and the previous set together, so that they form one touch target.
  label: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  number: { width: '28%', minWidth: 26 },
  previous: { flex: 1 },
  field: { width: '20%', minWidth: 52 },
  check: { width: sizes.touchTarget },
});
