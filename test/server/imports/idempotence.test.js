import assert from 'node:assert/strict';
import { test } from 'node:test';
import { customerImporter } from '../../../server/imports/customers/customerImporter.js';
import { planImport } from '../../../server/imports/planImport.js';
import { priceImporter } from '../../../server/imports/prices/priceImporter.js';
import { fc } from '../../support/property.js';

async function importIntoMemory(importer, records, cellsOfRows) {
  const rows = cellsOfRows.map((cells, index) => ({ rowNumber: index, cells }));
  const { inserts, updates } = await planImport(importer, {
    sheet: { rows },
    records: structuredClone(records),
    options: {},
  });
  return [...records, ...inserts].map((record, id) => ({
    ...record,
    ...updates.find(update => update.id === id),
    id,
  }));
}

// Few distinct values, so that rows collide with each other and with stored records.
for (const [importer, cellArbitraries] of [
  [
    customerImporter,
    {
      name: fc.constantFrom('Motel', 'Cafe'),
      email: fc.constantFrom('', 'a@customer.example', 'b@customer.example'),
      phone: fc.constantFrom('', '0491570006', '0491570156'),
      siteLine1: fc.constantFrom('', '1 High St', '2 Low St'),
    },
  ],
  [
    priceImporter,
    {
      code: fc.constantFrom('', 'A', 'B'),
      description: fc.constantFrom('Tap', 'Valve'),
      price: fc.constantFrom('1', '2'),
    },
  ],
]) {
  test(`importing any ${importer.recordName} file again changes nothing`, () => {
    const fileArbitrary = fc.array(fc.record(cellArbitraries));

    return fc.assert(
      fc.asyncProperty(fileArbitrary, fileArbitrary, async (oldFile, file) => {
        const stored = await importIntoMemory(importer, [], oldFile);
        const expected = await importIntoMemory(importer, stored, file);

        assert.deepEqual(
          await importIntoMemory(importer, expected, file),
          expected,
        );
      }),
      { numRuns: 500 },
    );
  });
}
