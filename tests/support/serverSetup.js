import { deleteCreatedRecords } from './accounts.mjs';

afterAll(deleteCreatedRecords);
