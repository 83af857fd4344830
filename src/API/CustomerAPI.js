import { definePagedRead, defineRead, defineWrite } from './serverApi';

export const listCustomers = definePagedRead('/customers');
export const getCustomer = defineRead('/customers/:customerId');
export const updateCustomer = defineWrite('PATCH', '/customers/:customerId');
export const mergeCustomers = defineWrite(
  'POST',
  '/customers/:customerId/merge',
);
