import { defineWrite } from './serverApi';

export const createPriceItem = defineWrite('POST', '/price-items');
export const updatePriceItem = defineWrite('PUT', '/price-items/:itemId');
export const deletePriceItem = defineWrite('DELETE', '/price-items/:itemId');
