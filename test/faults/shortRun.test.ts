import { defineFaultTests } from './support/defineFaultTests';

defineFaultTests({ phoneCount: 3, minimumWriteCount: 1 });
