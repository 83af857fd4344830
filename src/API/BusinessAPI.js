import { defineWrite } from './serverApi';

export const editBusiness = defineWrite('PATCH', '/business');
