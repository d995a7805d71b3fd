import { registerRootComponent } from 'expo';
import { Root } from '@/app/Root';
import { localPushGateway } from './localPushGateway';

const pushGateway = localPushGateway();

registerRootComponent(() => <Root pushGateway={pushGateway} />);
