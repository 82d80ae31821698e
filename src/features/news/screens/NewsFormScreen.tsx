import {
  NEWS_TYPES,
  NewsInput,
  ROLES,
  type Language,
  type NewsPost,
} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import * as v from 'valibot';
import {useTranslator} from '../../../i18n';
import {useEditedRecord} from '../../../services/api';
import {newsApi} from '../../../services/api/endpoints/news.api';
import {
  AppText,
  Button,
  FormScreen,
  LoadFirst,
  SectionTitle,
  SegmentsField,
  showToast,
  SwitchField,
  TextField,
  useRouter,
  useSchemaForm,
  type SchemaForm,
} from '../../../shared';
import {useIdempotencyKey} from '../../sync';
import {AudienceField} from '../components/AudienceField';
import {NewsPreviewSheet} from '../components/NewsPreviewSheet';

const EMPTY_TEXT = {en: '', hi: '', gu: ''};

interface TranslationFieldsProps {
  form: SchemaForm<v.InferInput<typeof NewsInput>>;
  language: Language;
}

function TranslationFields({
  form,
  language,
}: TranslationFieldsProps): ReactElement {
  const {t} = useTranslator();
  const optional = language !== 'en';
  return (
    <>
      <TextField
        form={form}
        name={`title.${language}`}
        label={t(`news.title.${language}`)}
        optional={optional}
      />
      <TextField
        form={form}
        name={`body.${language}`}
        kind="article"
        label={t(`news.body.${language}`)}
        optional={optional}
      />
    </>
  );
}

interface NewsFormProps {
  post: NewsPost | null;
}

function NewsForm({post}: NewsFormProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const idempotencyKey = useIdempotencyKey();
  const [previewDraft, setPreviewDraft] = useState<NewsInput>();
  const form = useSchemaForm(NewsInput, {
    defaults: {
      type: post?.type ?? 'announcement',
      title: {...EMPTY_TEXT, ...post?.title},
      body: {...EMPTY_TEXT, ...post?.body},
      pinned: post?.pinned ?? false,
      roles: post?.roles ?? [...ROLES],
    },
    async onSubmit(body) {
      await (post
        ? newsApi.update({params: {id: post.id}, body})
        : newsApi.create({body, idempotencyKey}));
      showToast(t(post ? 'news.savedToast' : 'news.publishedToast'));
      router.goBack();
    },
  });

  async function openPreview(): Promise<void> {
    if (await form.trigger(undefined, {shouldFocus: true})) {
      setPreviewDraft(v.parse(NewsInput, form.getValues()));
    }
  }

  return (
    <FormScreen
      form={form}
      title={t(post ? 'news.edit' : 'news.write')}
      actions={
        <Button
          kind="plain"
          icon="eye-outline"
          label={t('news.preview')}
          onPress={openPreview}
        />
      }
      submitLabel={t(post ? 'common.save' : 'news.publish')}>
      <SegmentsField
        form={form}
        name="type"
        label={t('news.postType')}
        options={NEWS_TYPES.map(value => ({
          value,
          label: t(`news.type.${value}`),
        }))}
      />
      <TranslationFields form={form} language="en" />
      <AudienceField form={form} name="roles" label={t('news.audience')} />
      <SwitchField
        form={form}
        name="pinned"
        icon="bookmark-outline"
        tone="red"
        label={t('news.pin')}
      />
      <SectionTitle title={t('news.translations')} />
      <AppText size="sm" soft>
        {t('news.translationsHint')}
      </AppText>
      <TranslationFields form={form} language="hi" />
      <TranslationFields form={form} language="gu" />
      {previewDraft && (
        <NewsPreviewSheet
          draft={previewDraft}
          publishedAt={post?.publishedAt}
          onClose={() => setPreviewDraft(undefined)}
        />
      )}
    </FormScreen>
  );
}

export function NewsFormScreen({id}: ScreenParams['NewsForm']): ReactElement {
  const {t} = useTranslator();
  const source = useEditedRecord(newsApi.get, id);
  return (
    <LoadFirst title={t('news.edit')} source={source}>
      {post => <NewsForm post={post} />}
    </LoadFirst>
  );
}
