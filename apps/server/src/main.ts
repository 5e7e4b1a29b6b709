import { readConfiguration } from './application/configuration';
import { runEntryPoint } from './application/process-lifecycle';
import { runApi } from './application/run-api';
import { rejectingPurchaseVerifier } from './features/billing/purchase-verifier';

runEntryPoint(async () => runApi(readConfiguration(process.env), rejectingPurchaseVerifier));
