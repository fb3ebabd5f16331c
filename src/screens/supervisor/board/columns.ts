import { StyleSheet } from 'react-native';

/** Narrower than this, places are cards. */
export const GRID_FROM = 880;

/** The grid's columns, shared by its headings and its rows. */
export const columns = StyleSheet.create({
  place: { width: '21%' },
  task: { width: 76 },
  status: { flex: 4 },
  operator: { flex: 5 },
  unit: { width: '11%' },
  progress: { width: '16%' },
  updated: { width: 88, textAlign: 'right' },
});
