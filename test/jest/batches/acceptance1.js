import {defineBatch} from './defineBatch';

defineBatch('acceptance', 1);
