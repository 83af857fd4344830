import { defineRead } from './serverApi';

export const getSchedule = defineRead('/schedule');
