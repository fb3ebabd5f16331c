import { StyleSheet } from 'react-native';

/** Narrower than this, places are cards. */
export const GRID_FROM = 800;

/** The grid's columns, shared by its headings and its rows. */
export const columns = StyleSheet.create({
  place: { width: '23%' },
  task: { width: 72 },
  status: { flex: 4, minWidth: 108 },
  operator: { flex: 5 },
  unit: { width: '11%' },
  progress: { width: '14%', minWidth: 96 },
  updated: { width: '8%', textAlign: 'right' },
});
