export const PRICE_ITEMS = [
  ['CALL', 'Call-out fee', 90_00],
  ['CALL-AH', 'Call-out fee, after hours', 180_00],
  ['EL-36', 'Heating element 3.6 kW', 68_00],
  ['TH-70', 'Hot water thermostat', 54_50],
  ['TV-15', 'Tempering valve 15 mm', 112_00],
  ['CU-15', 'Copper pipe 15 mm, per metre', 14_50],
  ['FH-450', 'Flexible hose 450 mm', 12_90],
  ['GPO-2', 'Double power point', 18_40],
  ['RCBO-20', 'Safety switch 20 A', 46_00],
  ['SA-240', 'Smoke alarm, hard-wired', 59_00],
].map(([code, description, unitCents]) => ({ code, description, unitCents }));
