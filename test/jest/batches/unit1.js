import {defineBatch} from './defineBatch';

defineBatch('unit', 1);
