import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {Banner} from '@/components/messages/Banner';
import {useAsync} from '@/hooks/useAsync';
import type {BillingRefusal} from '@/model/entitlement/types';
import {askStore, getProduct} from '@/runtime/entitlement';
import {showError, showNotice} from '@/runtime/notices';

type Request = Parameters<typeof askStore>[0];

/** Buys or restores the unlock, and says why if that did not happen. */
export const PurchaseButtons = () => {
  const {t} = useTranslation();
  const {value: product, isLoading, error} = useAsync(getProduct);
  const [pending, setPending] = useState<Request>();
  const [refusal, setRefusal] = useState<BillingRefusal>();
  const hasNoStore = !product && !isLoading && !error;

  const ask = async (request: Request) => {
    setPending(request);
    setRefusal(undefined);
    const result = await askStore(request).catch(showError);
    setPending(undefined);
    if (result?.unlocked) showNotice(t('account.trial.unlocked'));
    else setRefusal(result?.reason);
  };

  if (hasNoStore) {
    return (
      <Banner
        tone="warning"
        message={t('account.unlock.refusals.unavailable')}
      />
    );
  }
  const priced =
    product?.isTest === false
      ? t('account.unlock.buy', {price: product.price})
      : t(product ? 'account.unlock.buy_test' : 'account.unlock.open');
  return (
    <>
      {refusal && (
        <Banner
          tone="warning"
          message={t(`account.unlock.refusals.${refusal}`)}
        />
      )}
      <Button
        label={priced}
        isBusy={pending === 'purchase'}
        disabled={isLoading || !!pending}
        onPress={() => ask('purchase')}
      />
      <Button
        variant="text"
        label={t('account.unlock.restore')}
        isBusy={pending === 'restore'}
        disabled={!!pending}
        onPress={() => ask('restore')}
      />
    </>
  );
};
