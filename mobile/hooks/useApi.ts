import type { Resource } from '@mohar/domain/contract/resources';
import type { Endpoint, InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import type { Page } from '@mohar/domain/contract/paging';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { toast } from '@/lib/toast';
import { pagedKeyOf, queryKeyOf, refreshResources, resourceOf } from '@/lib/api/queries';
import type { Operation } from '@/lib/api/service';

type Input<E extends Endpoint> = keyof InputOf<E> extends never ? void : InputOf<E>;
type ItemOf<E extends Endpoint> = ReplyOf<E> extends Page<infer Item> ? Item : never;
type Send<Reply> = (input: unknown) => Promise<Reply>;

interface QueryOptions {
  enabled?: boolean;
  staleTime?: number;
  /** Shows the last result while one for a new input loads. */
  keepPrevious?: boolean;
  /** False keeps the result off the device, and forgets it once no screen shows it. */
  persist?: boolean;
}

type SingleOptions<E extends Endpoint> = QueryOptions & Pick<UseQueryOptions<ReplyOf<E>>, 'refetchInterval'>;

function retention(persist: boolean): { meta: { persist: boolean }; gcTime: number } {
  return { meta: { persist }, gcTime: persist ? Infinity : 0 };
}

export type ApiQuery<E extends Endpoint> = UseQueryResult<ReplyOf<E>>;

export function useApiQuery<E extends Endpoint>(
  operation: Operation<E>,
  ...[input, options]: keyof InputOf<E> extends never
    ? [input?: undefined, options?: SingleOptions<E>]
    : [input: InputOf<E>, options?: SingleOptions<E>]
): ApiQuery<E> {
  const { keepPrevious, persist = true, ...rest } = options ?? {};
  return useQuery<ReplyOf<E>>({
    queryKey: queryKeyOf(operation.endpoint, input),
    queryFn: () => (operation as unknown as Send<ReplyOf<E>>)(input),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...retention(persist),
    ...rest,
  });
}

export interface Paged<Item, FirstPage = unknown> {
  items: Item[];
  /** The first page, with whatever the endpoint sends beside the items. */
  data: FirstPage | undefined;
  error: Error | null;
  isPending: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

export type PagedQuery<E extends Endpoint> = Paged<ItemOf<E>, ReplyOf<E>>;

export function usePagedQuery<E extends Endpoint>(
  operation: Operation<E>,
  input: InputOf<E>,
  { keepPrevious = true, persist = true, ...rest }: QueryOptions & { refetchInterval?: number } = {},
): PagedQuery<E> {
  const send = operation as unknown as Send<Page<ItemOf<E>>>;
  const { query } = input as { query?: object };
  const result = useInfiniteQuery({
    queryKey: pagedKeyOf(operation.endpoint, input),
    queryFn: ({ pageParam }) => send({ ...input, query: { ...query, cursor: pageParam } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...retention(persist),
    ...rest,
  });
  const { data, hasNextPage, isFetching, fetchNextPage } = result;

  async function loadMore(): Promise<void> {
    // While a refetch is under way this only joins it, so the next page needs asking for again.
    if (isFetching) await fetchNextPage({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return {
    items: data?.pages.flatMap((page) => page.items) ?? [],
    data: data?.pages[0] as ReplyOf<E> | undefined,
    error: result.error,
    isPending: result.isPending,
    hasMore: hasNextPage,
    isLoadingMore: result.isFetchingNextPage,
    loadMore: () => {
      if (hasNextPage && !result.isFetchingNextPage) void loadMore();
    },
    refetch: () => result.refetch(),
  };
}

interface MutationOptions {
  /** First path segments to refetch, besides the endpoint's own. */
  invalidates?: readonly Resource[];
  /** A toast for when it has worked. */
  success?: string;
}

export type Mutation<Result, Variables = void> = UseMutationResult<Result, Error, Variables>;
export type ApiMutation<E extends Endpoint> = Mutation<ReplyOf<E>, Input<E>>;

/** `mutate` shows a failure as a toast. `mutateAsync` throws it, for a form to show. */
export function useApiMutation<E extends Endpoint>(
  operation: Operation<E>,
  options?: MutationOptions,
): ApiMutation<E>;
export function useApiMutation<Result, Variables = void>(
  work: (input: Variables) => Promise<Result>,
  options?: MutationOptions,
): Mutation<Result, Variables>;
export function useApiMutation(work: unknown, { invalidates = [], success }: MutationOptions = {}): unknown {
  const send = work as Send<unknown> & { endpoint?: Endpoint };
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: (input: unknown) => send(input),
    onSuccess: () => {
      if (success) toast.success(success);
      void refreshResources(
        queryClient,
        send.endpoint ? [resourceOf(send.endpoint), ...invalidates] : invalidates,
      );
    },
  });
  const { mutate: mutateQuietly } = mutation;
  const mutate: typeof mutateQuietly = (input, options) =>
    mutateQuietly(input, { onError: (error) => toast.error(error), ...options });
  return { ...mutation, mutate };
}
