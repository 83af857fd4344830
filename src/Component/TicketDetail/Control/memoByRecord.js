import { memo } from 'react';
import { shallowEqual } from 'react-redux';

/** Memoises a timeline row that reads only its flat `record`, which every sync replaces with a copy. */
export const memoByRecord = Row =>
  memo(Row, (previous, next) => shallowEqual(previous.record, next.record));
