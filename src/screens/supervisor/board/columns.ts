import { StyleSheet } from 'react-native';

/** Narrower than this, places are cards. */
export const GRID_FROM = 800;

/** The grid's columns, shared by its headings and its rows. */
export const columns = StyleSheet.create({
  place: { width: '22%' },
  task: { flexGrow: 1, flexBasis: 68 },
  status: { flexGrow: 4, flexBasis: 108 },
  operator: { flexGrow: 3, flexShrink: 1, flexBasis: 170 },
  unit: { width: '10%', minWidth: 52 },
  progress: { width: '14%', minWidth: 96 },
  updated: { width: '8%', textAlign: 'right' },
});
