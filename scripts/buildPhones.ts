import { expoExport } from './expoExport';

expoExport(['ios', 'android'], '.expo/phones');
