import {defineBatch} from './defineBatch';

defineBatch('unit', 2);
