import { insertNewRow } from './insertRow';

export const insertFinishedDrill = (tx, drill) => insertNewRow(tx, 'finishedDrills', drill);
