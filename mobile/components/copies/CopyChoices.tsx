import { pickPackage } from '@mohar/domain/catalogue/pick-package';
import { type Choice, CHOICE_PACKAGES, choicesFor } from '@mohar/domain/copies/choices';
import type { CopyReport } from '@mohar/domain/copies/contract';
import { formatRupees } from '@mohar/domain/india/money';
import { isActive, isWithOffice } from '@mohar/domain/matters/status';
import { say } from '@mohar/domain/wording/phrase';
import type { ComponentProps, ReactNode } from 'react';
import { AppText, ChoiceCard, confirm, QueryState, SectionHeading, toast } from '@/components/common';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useAskForQuote } from '@/hooks/useDocket';
import { useStartPurchase } from '@/hooks/useStartPurchase';
import { TRACK_LOOKS } from '@/lib/matters/looks';
import { navigate } from '@/lib/navigation/navigate';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';

type Offered = Omit<ComponentProps<typeof ChoiceCard>, 'title'>;

export function CopyChoices({ copy }: { copy: CopyReport }): ReactNode {
  const catalogue = useCatalogue();
  const startPurchase = useStartPurchase();
  const askForQuote = useAskForQuote();
  const { id: copyId, right, opposable, notices } = copy;
  const advised = notices.find(({ status }) => isActive(status));
  const sent = notices.find(({ status }) => isWithOffice(status));

  async function askAboutCourt(matterId: string): Promise<void> {
    const question = { title: say('copies.court.title'), message: say('copies.court.message') };
    if (!(await confirm({ ...question, confirmLabel: say('quotes.ask'), icon: 'hammer-outline' }))) return;
    const body = {
      subject: say('copies.court.subject'),
      particulars: say('copies.court.particulars', { seller: copy.seller }),
    };
    await askForQuote.mutateAsync({ params: { matterId }, body });
    navigate('Matter', { matterId });
  }

  /** Undefined for what is not on sale. */
  function present(choice: Choice): Offered | undefined {
    if (choice === 'court')
      return (
        sent && {
          icon: 'hammer-outline',
          tone: 'navy',
          description: say('copies.choice.court.hint'),
          tag: say('copies.price.quoted'),
          onPress: () => askAboutCourt(sent.id).catch(toast.error),
        }
      );
    const call = { ...SERVICE_LOOKS.consult, description: say('copies.choice.call.hint') };
    if (choice === 'call' && advised)
      return {
        ...call,
        tag: say('copies.price.included'),
        onPress: () => navigate('BookCall', { matterId: advised.id }),
      };

    const offer = pickPackage(catalogue.data ?? [], CHOICE_PACKAGES[choice]);
    if (!offer) return undefined;
    const trailing = formatRupees(offer.priceInr);
    if (choice === 'call')
      return { ...call, trailing, onPress: () => startPurchase({ offer }).catch(toast.error) };
    if (choice === 'opposition')
      return opposable
        ? {
            ...TRACK_LOOKS.opposition,
            trailing,
            description: say('copies.choice.opposition.hint', { opposeBy: opposable.opposeBy }),
            onPress: () => navigate('Oppose', { alertId: opposable.alertId }),
          }
        : undefined;
    return {
      ...TRACK_LOOKS[choice],
      trailing,
      description:
        choice === 'takedown'
          ? say('copies.choice.takedown.hint', { right })
          : say('copies.choice.legal_notice.hint'),
      onPress: () => navigate('OrderNotice', { copyId, kind: choice }),
    };
  }

  return (
    <>
      <SectionHeading title={say('copies.choices')} />
      <QueryState query={catalogue}>
        {() =>
          choicesFor(copy).map((choice) => {
            const offered = present(choice);
            return (
              offered && (
                <ChoiceCard key={choice} leadsOn title={say(`copies.choice.${choice}`)} {...offered} />
              )
            );
          })
        }
      </QueryState>
      <AppText variant="small" color="body">
        {say('copies.choices.caution')}
      </AppText>
    </>
  );
}
