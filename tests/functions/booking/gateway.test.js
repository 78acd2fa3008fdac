import { createGateway } from '../../../supabase/functions/_shared/payments/gateway.js';
import { presentCard } from '../../support/gateway.js';
import { stack } from '../../support/stack.js';
import { gatewayContract } from './gatewayContract.js';

gatewayContract(
  createGateway({ url: `${stack.fakesUrl}/gateway`, key: stack.secrets.GATEWAY_KEY }),
  (intent, card) => presentCard(intent.sheetUrl, card),
);
