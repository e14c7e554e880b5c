-- A Postgres array can have several dimensions, any first index, and nulls. The app reads only plain lists.
create function private.as_plain_list(items anyarray) returns anyarray
language sql immutable set search_path = '' as $$
  select array(select item from unnest(items) item where item is not null)
$$;

-- An answer is a text, a number, or a list of texts.
create function private.has_readable_answers(answers jsonb) returns boolean
language sql immutable set search_path = '' as $$
  select jsonb_typeof(answers) = 'object'
    and not answers @? 'strict $.* ? (@.type() != "string" && @.type() != "number" && @.type() != "array")'
    and not answers @? 'strict $.* ? (@.type() == "array") [*] ? (@.type() != "string")'
$$;

-- A repair is not a change: it must neither notify nor count as an edit.
alter table public.reports disable trigger user;
alter table public.departments disable trigger user;
alter table public.devices disable trigger user;

update public.reports set photo_keys = private.as_plain_list(photo_keys) where photo_keys <> private.as_plain_list(photo_keys);
update public.questions set options = private.as_plain_list(options) where options <> private.as_plain_list(options);
update public.departments set categories = private.as_plain_list(categories) where categories <> private.as_plain_list(categories);
update public.devices set topics = private.as_plain_list(topics) where topics <> private.as_plain_list(topics);
update public.responses set answers = (
  select coalesce(jsonb_object_agg(key, case
    when jsonb_typeof(value) in ('string', 'number') then value
    when jsonb_typeof(value) = 'array' then jsonb_path_query_array(value, 'strict $.** ? (@.type() == "string")')
    else to_jsonb(value::text) end), '{}')
  from jsonb_each(case jsonb_typeof(answers) when 'object' then answers else jsonb_build_object('unknown', answers) end)
  where value <> 'null')
where not private.has_readable_answers(answers);
delete from private.push_records where jsonb_typeof(payload) <> 'object';
delete from private.push_feed where jsonb_typeof(payload) <> 'object';

alter table public.reports enable trigger user, add constraint photo_keys_are_a_list check (photo_keys = private.as_plain_list(photo_keys));
alter table public.questions add constraint options_are_a_list check (options = private.as_plain_list(options));
alter table public.departments enable trigger user, add constraint categories_are_a_list check (categories = private.as_plain_list(categories));
alter table public.devices enable trigger user, add constraint topics_are_a_list check (topics = private.as_plain_list(topics));
alter table public.responses add constraint answers_are_readable check (private.has_readable_answers(answers));
alter table private.push_records add constraint payload_is_an_object check (jsonb_typeof(payload) = 'object');
alter table private.push_feed add constraint payload_is_an_object check (jsonb_typeof(payload) = 'object');
alter table public.alert_status_changes add constraint changes_are_readable check (
  jsonb_typeof(changes) = 'object'
  and not changes @? 'strict $.* ? (@.type() != "object")'
  and not changes @? '$.* ? (!exists(@.from) || !exists(@.to) || exists(@.* ? (@.type() != "string" && @.type() != "null")))');
