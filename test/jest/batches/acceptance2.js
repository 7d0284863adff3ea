import {defineBatch} from './defineBatch';

defineBatch('acceptance', 2);
