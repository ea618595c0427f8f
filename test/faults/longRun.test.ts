import { defineFaultTests } from './support/defineFaultTests';

defineFaultTests({ phoneCount: 12, minimumWriteCount: 10_000 });
