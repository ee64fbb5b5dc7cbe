import { createReducer } from '@reduxjs/toolkit';

export const consoleReducer = createReducer({}, () => undefined);
