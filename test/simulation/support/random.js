import sum from 'lodash/sum';
import { fc } from '../../support/property';

/** Random choices from the property tests' seed, which the SEED variable overrides. */
export function createRandom() {
  const [stream] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), 1);
  const drawInteger = limit => stream.next().value % limit;

  return {
    drawInteger,
    drawElement: elements => elements[drawInteger(elements.length)],

    /** A key of `weights`, with a probability in proportion to its value. */
    drawKey(weights) {
      let remainder = drawInteger(sum(Object.values(weights)));
      return Object.keys(weights).find(key => (remainder -= weights[key]) < 0);
    },
  };
}
