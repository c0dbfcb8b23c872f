import { useRef, useState } from 'react';
import { PerleNote } from '../../components/perle/PerleNote.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useRecord } from '../../hooks/useRecords.js';
import { RequestConfirmation } from './RequestConfirmation.jsx';
import { RequestList } from './RequestList.jsx';
import { SupportFields } from './SupportFields.jsx';
import { useSupportForm } from './useSupportForm.js';

export function SupportScreen({ route }) {
  const form = useSupportForm(route.params?.inputs);
  const scrollRef = useRef(null);
  const [submittedId, setSubmittedId] = useState(null);
  const submittedRequest = useRecord('supportRequests', submittedId);
  const hasErrors = Object.keys(form.errors).length > 0;
  const scrollToForm = () => scrollRef.current?.scrollTo({ y: 0 });

  async function submitRequest() {
    const id = await form.submitForm();
    if (id) setSubmittedId(id);
    else scrollToForm();
  }

  async function editRequest(request) {
    await form.editRequest(request);
    scrollToForm();
  }

  if (submittedRequest) {
    return (
      <RequestConfirmation
        request={submittedRequest}
        onEdit={editRequest}
        onClose={() => setSubmittedId(null)}
      />
    );
  }

  return (
    <Screen title="Support" scrollRef={scrollRef} footerActions={[{ label: 'Send', onPress: submitRequest }]}>
      {hasErrors ? (
        <PerleNote mood="concerned">Almost there. Check the marked fields, then send.</PerleNote>
      ) : (
        <PerleNote>Write to the Piecewise team. They reply by email.</PerleNote>
      )}
      <SupportFields form={form} />
      <RequestList onEdit={editRequest} />
    </Screen>
  );
}
