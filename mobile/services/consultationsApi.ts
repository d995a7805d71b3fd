import { availabilityApi } from '@mohar/domain/consultations/availability-contract';
import { consultationsApi } from '@mohar/domain/consultations/contract';
import { roomApi } from '@mohar/domain/consultations/room-contract';
import { serviceFor } from '@/lib/api/service';

export const consultationsService = serviceFor(consultationsApi);
export const availabilityService = serviceFor(availabilityApi);
export const roomService = serviceFor(roomApi);
