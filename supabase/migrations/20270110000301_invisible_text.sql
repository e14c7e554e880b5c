-- The same characters as `trimmed` in lib/rules/typedText.ts.
create function private.unpadded(value text) returns text
language sql immutable set search_path = '' as $$
  select btrim(value, U&'\0009\000A\000B\000C\000D\0020\00A0\1680\2000\2001\2002\2003\2004\2005\2006\2007\2008\2009\200A\200B\2028\2029\202F\205F\3000\FEFF')
$$;

-- Text of which nothing shows is empty. Beside other characters, joiners and marks are kept.
create or replace function private.trimmed(value text) returns text
language sql immutable set search_path = '' as $$
  select case
    when value !~ '[^\u0001-\u0020\u007F-\u00A0\u00AD\u034F\u061C\u115F\u1160\u1680\u17B4\u17B5\u180B-\u180F\u2000-\u200F\u2028-\u202F\u205F-\u206F\u2800\u3000\u3164\uFE00-\uFE0F\uFEFF\uFFA0\uFFF0-\uFFFB\U0001BCA0-\U0001BCA3\U0001D173-\U0001D17A\U000E0000-\U000E0FFF]'
    then '' else private.unpadded(value) end
$$;

-- Check constraints use this, so it still takes every row that is stored. The triggers below judge new text.
create or replace function private.fits(value text, shortest int, longest int) returns boolean
language plpgsql immutable set search_path = '' as $$
begin
  return char_length(value) <= longest and char_length(private.unpadded(value)) >= shortest;
end $$;

-- The arguments name columns of text, or of lists of text.
create function private.refuse_invisible_text() returns trigger
language plpgsql set search_path = '' as $$
declare
  written constant jsonb := to_jsonb(new);
  stored constant jsonb := to_jsonb(old);
  name text;
begin
  foreach name in array tg_argv loop
    if written -> name is distinct from stored -> name and exists (
      select from jsonb_path_query(written -> name, 'lax $[*]') entry
      where private.trimmed(entry #>> '{}') = '' and private.unpadded(entry #>> '{}') <> ''
    ) then
      raise check_violation using message = format('%s.%s holds only invisible characters.', tg_table_name, name);
    end if;
  end loop;
  return null;
end $$;

create trigger refuse_invisible_text after insert or update of title, area on public.alerts
for each row execute function private.refuse_invisible_text('title', 'area');
create trigger refuse_invisible_text after insert or update of title, venue on public.events
for each row execute function private.refuse_invisible_text('title', 'venue');
create trigger refuse_invisible_text after insert or update of title on public.news_items
for each row execute function private.refuse_invisible_text('title');
create trigger refuse_invisible_text after insert or update of title on public.surveys
for each row execute function private.refuse_invisible_text('title');
create trigger refuse_invisible_text after insert or update of text, options on public.questions
for each row execute function private.refuse_invisible_text('text', 'options');
create trigger refuse_invisible_text after insert or update of description, address on public.reports
for each row execute function private.refuse_invisible_text('description', 'address');

create or replace function private.is_valid_answer(question public.questions, answer jsonb) returns boolean
language sql immutable set search_path = '' as $$
  select case
    when question.id is null then false
    when answer is null then not question.required
    when question.type = 'scale' then answer::text in ('1', '2', '3', '4', '5')
    when question.type = 'multi' and jsonb_typeof(answer) = 'array' then
      answer <> '[]' and answer <@ to_jsonb(question.options)
      and (select count(distinct choice) = count(*) from jsonb_array_elements(answer) choice)
    when jsonb_typeof(answer) <> 'string' then false
    when question.type = 'single' then answer #>> '{}' = any (question.options)
    else question.type = 'text' and char_length(answer #>> '{}') <= 1000 and private.trimmed(answer #>> '{}') <> ''
  end
$$;
