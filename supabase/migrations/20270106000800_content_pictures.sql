-- Public by key. Only editors have a read policy, so nobody else can list a draft's picture.
insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
values ('content-pictures', 'content-pictures', true, 1500000, '{image/jpeg,image/png,image/webp}');

create policy editor_manages_content_pictures on storage.objects for all to authenticated
using (bucket_id = 'content-pictures' and (select private.is_editor()))
with check (bucket_id = 'content-pictures' and (select private.is_editor()));
