import { chatApi } from '@mohar/domain/chat/contract';
import { serviceFor } from '@/lib/api/service';

export const chatService = serviceFor(chatApi);
