import { definePagedRead } from './serverApi';

export const listAuditEvents = definePagedRead('/audit-events');
