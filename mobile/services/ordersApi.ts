import { ordersApi } from '@mohar/domain/orders/contract';
import { serviceFor } from '@/lib/api/service';

export const ordersService = serviceFor(ordersApi);
