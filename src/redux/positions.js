import {createThunk} from './createThunk';

export const placeRallyPointHere = createThunk(async () => {});
