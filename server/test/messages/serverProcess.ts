// The API and the socket in a process of their own, on the database in the first argument.
import { FakeClock } from '../../dev/FakeClock.ts';
import { FakeMailer } from '../../dev/FakeMailer.ts';
import { FakePushGateway } from '../../dev/FakePushGateway.ts';
import { openConnections } from '../../src/db/connections.ts';
import { createLogger } from '../../src/logger.ts';
import { startServer } from '../../src/server.ts';

const [databaseUrl, startTime] = process.argv.slice(2);
const logger = createLogger('error');
const { port } = await startServer(
    {
        ...openConnections(databaseUrl, logger),
        logger,
        clock: new FakeClock(startTime),
        mailer: new FakeMailer(),
        pushGateway: new FakePushGateway(),
        publicUrl: 'https://handrail.example.org',
    },
    { port: 0, host: '127.0.0.1' },
);
process.once('disconnect', () => process.exit(0));
process.send?.(port);
